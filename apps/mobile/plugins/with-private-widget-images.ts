import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './android-file.ts';

const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const CLASS_NAME = 'LauncherOnlyImageProvider';

const providerSource = (javaPackage: string): string => `package ${javaPackage};

import android.content.Intent;
import android.content.pm.ApplicationInfo;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import java.io.FileNotFoundException;

public class ${CLASS_NAME} extends ${LIBRARY_PROVIDER} {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!mayRead(getCallingPackage())) throw new FileNotFoundException("Only the home screen may read the widget");
    return super.openFile(uri, mode);
  }

  private boolean mayRead(String caller) {
    if (caller == null || caller.equals(getContext().getPackageName())) return true;
    PackageManager packages = getContext().getPackageManager();
    Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher = packages.resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
    if (launcher != null && caller.equals(launcher.activityInfo.packageName)) return true;
    try {
      return (packages.getApplicationInfo(caller, 0).flags & ApplicationInfo.FLAG_SYSTEM) != 0;
    } catch (PackageManager.NameNotFoundException unknown) {
      return false;
    }
  }
}
`;

const HOME_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

/**
 * react-native-android-widget hands the widget's picture, and so the next trip, to any app that asks for it by its
 * guessable name. This puts a provider in its place that answers only the launcher and the system's own apps.
 */
const withPrivateWidgetImages: ConfigPlugin = config => {
  const javaPackage = `${config.android?.package}.widget`;
  const name = `java/${javaPackage.replaceAll('.', '/')}/${CLASS_NAME}.java`;
  const providers = [
    { 'android:name': LIBRARY_PROVIDER, 'tools:node': 'remove' },
    {
      'android:name': `${javaPackage}.${CLASS_NAME}`,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    },
  ];

  return withAndroidManifest(withAndroidFile(config, { name, text: providerSource(javaPackage) }), mod => {
    const { manifest } = mod.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    // Prebuild can run again on its own output.
    if (JSON.stringify(application).includes(CLASS_NAME)) return mod;

    const others = (application as { provider?: object[] }).provider ?? [];
    Object.assign(application, { provider: [...others, ...providers.map($ => ({ $ }))] });
    manifest.queries = [...(manifest.queries ?? []), { intent: [HOME_QUERY] }];
    return mod;
  });
};

export default withPrivateWidgetImages;
