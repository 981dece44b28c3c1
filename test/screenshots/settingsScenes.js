// Scenes of Settings, backup and restore.

export const SETTINGS_SCENES = {
  async settings({ t, openSample, capture, tap, tapLabelled, getControl, scrollTo }) {
    await openSample();
    await tap(t('settings.title'));
    await capture('settings');
    for (const [label, name] of [
      [t('fields.markupPct'), 'settings-number-sheet'],
      [t('fields.businessHeader'), 'settings-text-sheet'],
      [t('settings.logo'), 'settings-logo-sheet'],
      [t('settings.language'), 'settings-language-sheet'],
    ]) {
      await tapLabelled(label);
      await capture(name);
      await tap(t('common.close'));
    }
    await scrollTo(getControl('button', t('privacy.title')));
    await capture('settings-bottom');
    await tapLabelled(t('versions.title'));
    await capture('settings-version-centre');
    await tap(t('common.back'));
    await tap(t('privacy.title'));
    await capture('settings-privacy');
  },

  async backup({
    t,
    openSample,
    capture,
    tap,
    tapLabelled,
    setFaults,
    chooseFiles,
    captureDownload,
    getText,
  }) {
    const restoreFile = (buffer) =>
      chooseFiles(() => tap(t('restore.title')), {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer,
      });

    await openSample();
    await tap(t('settings.title'));
    await setFaults({ 'fileStore.readBase64': 'hang' });
    await tapLabelled(t('backup.title'));
    await capture('backup-progress');
    await setFaults({});
    await getText(t('backup.readyTitle')).waitFor();
    await capture('backup-ready');
    const { bytes } = await captureDownload(() => tap(t('backup.share')));

    await restoreFile(bytes.subarray(0, -10));
    await getText(t('restore.failedTitle')).waitFor();
    await capture('restore-failed');
    await tap(t('common.ok'));
    await restoreFile(bytes);
    await getText(t('restore.confirmTitle')).waitFor();
    await capture('restore-confirm');
    await setFaults({ 'connection.runAsync': 'hang' });
    await tap(t('restore.replace'));
    await capture('restore-progress');
    await setFaults({});
    await getText(t('restore.done')).waitFor();
    await capture('restore-done');
  },
};
