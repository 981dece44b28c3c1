// Scenes of Settings, backup and restore.

export const SETTINGS_SCENES = {
  async captureSettings({
    t,
    openSampleApp,
    captureScreen,
    tapControl,
    tapLabelledControl,
    getControl,
    scrollToControl,
  }) {
    await openSampleApp();
    await tapControl(t('settings.title'));
    await captureScreen('settings');
    for (const [label, name] of [
      [t('fields.markupPct'), 'settings-number-sheet'],
      [t('fields.businessHeader'), 'settings-text-sheet'],
      [t('settings.logo'), 'settings-logo-sheet'],
      [t('settings.language'), 'settings-language-sheet'],
    ]) {
      await tapLabelledControl(label);
      await captureScreen(name);
      await tapControl(t('common.close'));
    }
    await scrollToControl(getControl('button', t('privacy.title')));
    await captureScreen('settings-bottom');
    await tapLabelledControl(t('versions.title'));
    await captureScreen('settings-version-centre');
    await tapControl(t('common.back'));
    await tapControl(t('privacy.title'));
    await captureScreen('settings-privacy');
  },

  async captureBackup({
    t,
    openSampleApp,
    captureScreen,
    tapControl,
    tapLabelledControl,
    setFaults,
    chooseFiles,
    captureDownload,
    getText,
  }) {
    const restoreFile = (buffer) =>
      chooseFiles(() => tapControl(t('restore.title')), {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer,
      });

    await openSampleApp();
    await tapControl(t('settings.title'));
    await setFaults({ 'fileStore.readBase64': 'hang' });
    await tapLabelledControl(t('backup.title'));
    await captureScreen('backup-progress');
    await setFaults({});
    await getText(t('backup.readyTitle')).waitFor();
    await captureScreen('backup-ready');
    const { bytes } = await captureDownload(() => tapControl(t('backup.share')));

    await restoreFile(bytes.subarray(0, -10));
    await getText(t('restore.failedTitle')).waitFor();
    await captureScreen('restore-failed');
    await tapControl(t('common.ok'));
    await restoreFile(bytes);
    await getText(t('restore.confirmTitle')).waitFor();
    await captureScreen('restore-confirm');
    await setFaults({ 'connection.runAsync': 'hang' });
    await tapControl(t('restore.replace'));
    await captureScreen('restore-progress');
    await setFaults({});
    await getText(t('restore.done')).waitFor();
    await captureScreen('restore-done');
  },
};
