import { AndroidConfig, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

// Before Android 13 only FLAG_SECURE hides the preview, and it blocks screenshots too.
const ON_CREATE_SOURCE = `  if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
  `;

/** Keeps the app's last screen, and so its amounts, out of Android's app switcher. */
const withHiddenRecentsPreview: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults;
    if (!activity.contents.includes(ON_CREATE_SOURCE)) {
      activity.contents = AndroidConfig.CodeMod.appendContentsInsideDeclarationBlock(
        activity.contents,
        'fun onCreate',
        ON_CREATE_SOURCE,
      );
    }
    return activityConfig;
  });

export default withHiddenRecentsPreview;
