import plugins from 'expo/config-plugins.js';

const IMPORTS = ['android.view.MotionEvent', 'app.speedreader.hardware.Crown'];
// "Dispatch" sees a turn before any focused view can take it.
const FORWARD_TURNS = `  override fun dispatchGenericMotionEvent(event: MotionEvent): Boolean =
    Crown.forward(this, event) || super.dispatchGenericMotionEvent(event)`;

/** Sends the turns of a watch's crown or bezel to the native module. */
export default function withCrown(config) {
    return plugins.withMainActivity(config, mod => {
        mod.modResults.contents = plugins.CodeGenerator.mergeContents({
            src: plugins.AndroidConfig.CodeMod.addImports(mod.modResults.contents, IMPORTS, false),
            newSrc: FORWARD_TURNS,
            anchor: /^class MainActivity .*\{$/,
            offset: 1,
            tag: 'crown',
            comment: '  //'
        }).contents;

        return mod;
    });
}
