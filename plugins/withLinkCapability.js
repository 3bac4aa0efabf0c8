import { withFiles } from './withFiles.js';

/** Announces this build to the paired device, which looks for the name in the native module's Link.kt. */
export default function withLinkCapability(config, { device }) {
    return withFiles(config, {
        'main/res/values/link_capability.xml': `<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>speed_reader_${device}</item>
    </string-array>
</resources>
`,
        // Only Play services read the array, so resource shrinking would take it for unused.
        'main/res/raw/link_capability_keep.xml':
            '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities" />\n'
    });
}
