import { insertBackupExclusion } from '@/plugins/iosBackupExclusion';

const APP_DELEGATE = `class AppDelegate: ExpoAppDelegate {
  public override func application(
    _ application: UIApplication,
    didFinishLaunchingWithOptions launchOptions: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    let delegate = ReactNativeDelegate()
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }
}
`;

test('sets the backup flag at launch, before React Native is set up', () => {
  expect(insertBackupExclusion(APP_DELEGATE)).toMatch(
    /-> Bool \{.*isExcludedFromBackup = true.*let delegate = ReactNativeDelegate\(\)/s,
  );
});

test('creates the directory before it sets the flag', () => {
  expect(insertBackupExclusion(APP_DELEGATE)).toMatch(/createDirectory.*setResourceValues/s);
});

test('changes nothing when applied a second time', () => {
  const patchedSource = insertBackupExclusion(APP_DELEGATE);

  expect(insertBackupExclusion(patchedSource)).toBe(patchedSource);
});

test('throws an error that names the anchor when it is missing', () => {
  expect(() => insertBackupExclusion('class AppDelegate: ExpoAppDelegate {}')).toThrow(
    'let delegate = ReactNativeDelegate',
  );
});
