/** Only the web preview shows two devices at once; see the web twin of this file. */
export default function DevicePair() {
    return null;
}
