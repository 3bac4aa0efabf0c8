import plugins from 'expo/config-plugins.js';

// The activity starts in the splash theme and then changes to the app's.
const THEMES = ['Theme.App.SplashScreen', 'AppTheme'];

/** A swipe to the right rewinds, so Wear OS must not take it to close the app. */
export default function withoutSwipeToDismiss(config) {
    return plugins.withAndroidStyles(config, mod => {
        for (const name of THEMES) {
            mod.modResults = plugins.AndroidConfig.Styles.assignStylesValue(mod.modResults, {
                add: true,
                parent: { name },
                name: 'android:windowSwipeToDismiss',
                value: 'false'
            });
        }

        return mod;
    });
}
