import plugins from 'expo/config-plugins.js';

// iOS has no setting for this, only a flag that an app puts on a folder.
const EXCLUDE_DOCUMENTS = `    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documents.setResourceValues(notBackedUp)`;

/** Keeps the stored texts out of iCloud backups. AsyncStorage excludes its own folder already. */
export default function withoutIcloudBackup(config) {
    return plugins.withAppDelegate(config, mod => {
        mod.modResults.contents = plugins.CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: EXCLUDE_DOCUMENTS,
            anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
            offset: 0,
            tag: 'without-icloud-backup',
            comment: '    //'
        }).contents;

        return mod;
    });
}
