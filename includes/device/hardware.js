import { requireOptionalNativeModule } from 'expo';

/** The Kotlin module in modules/reader-hardware, or null where there is none, as on iOS and the web. */
export const hardware = requireOptionalNativeModule('ReaderHardware');
