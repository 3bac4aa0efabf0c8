import plugins from 'expo/config-plugins.js';

import { withFiles } from './withFiles.js';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = DOMAINS.map(domain => `        <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<data-extraction-rules>
    <cloud-backup>
${EXCLUSIONS}
    </cloud-backup>
    <device-transfer>
${EXCLUSIONS}
    </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` stops cloud backup but not the copy to a new device. These rules stop both. */
export default function withoutAndroidBackup(config) {
    return plugins.withAndroidManifest(withFiles(config, { 'main/res/xml/no_backup.xml': RULES }), mod => {
        plugins.AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] = '@xml/no_backup';

        return mod;
    });
}
