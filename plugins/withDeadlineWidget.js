const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER_CLASS = 'com.citeclock.deadlinewidget.DeadlineWidgetProvider';

/** All are sent by the system, which can reach a receiver that is not exported. */
const ACTIONS = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
];

const RECEIVER = {
  $: {
    'android:name': PROVIDER_CLASS,
    'android:exported': 'false',
    'android:label': '@string/deadline_widget_name',
  },
  'intent-filter': [{ action: ACTIONS.map((action) => ({ $: { 'android:name': action } })) }],
  'meta-data': [
    { $: { 'android:name': 'android.appwidget.provider', 'android:resource': '@xml/deadline_widget_info' } },
  ],
};

/** Declares the widget provider of modules/deadline-widget in the Android app manifest. */
module.exports = function withDeadlineWidget(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      ({ $ }) => $['android:name'] !== PROVIDER_CLASS,
    );
    application.receiver = [...otherReceivers, RECEIVER];
    return manifestConfig;
  });
};
