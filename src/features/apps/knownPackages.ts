export const OWN_PACKAGE_NAME = 'app.lozenge';

/** Every rule that needs a package name, because no field tells the cases apart. */
export const KNOWN_PACKAGES = {
  ignoredNotifications: [
    // Android posts notices under this name, for example about the running service.
    OWN_PACKAGE_NAME,
    // Its low-battery and playback notices repeat the battery and music items.
    'com.android.systemui',
  ],
  // These post the system's calls, yet are neither the dialer nor listed in App selection.
  inCallScreens: [
    'com.android.incallui',
    'com.asus.asusincallui',
    'com.samsung.android.incallui',
  ],
  // The assistant publishes its chimes and spoken answers as an ordinary session.
  ignoredMedia: ['com.google.android.googlequicksearchbox'],
};
