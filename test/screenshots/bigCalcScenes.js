// Scenes of Big Calc.

export const BIG_CALC_SCENES = {
  async captureBigCalc({ t, openSampleApp, captureScreen, tapControl, openTab }) {
    async function pressKeys(keyNames) {
      for (const name of keyNames.split(' '))
        await tapControl(/\d/.test(name) ? name : t(`bigCalc.keys.${name}`));
    }

    await openSampleApp();
    await openTab(t('bigCalc.title'));
    await pressKeys('1 9 8 0 multiply 3 subtract 1 0 percent');
    await captureScreen('big-calc-basic');
    await tapControl(t('bigCalc.scientific'));
    await pressKeys('clear 2 power 1 0 add sin 3 0 parenthesis');
    await captureScreen('big-calc-scientific');
    await pressKeys('multiply 9 power 4 0 divide 7 equals inverse');
    await captureScreen('big-calc-result-inverse');
    await tapControl(t('bigCalc.menu'));
    await captureScreen('big-calc-menu');
    await tapControl(t('common.close'));
    await pressKeys('divide 0 equals');
    await captureScreen('big-calc-error');

    await tapControl(t('history.title'));
    await captureScreen('big-calc-history');
    await tapControl(t('history.clear'));
    await captureScreen('big-calc-history-clear-dialog');
    await tapControl(t('history.clear'));
    await captureScreen('big-calc-history-empty');
  },
};
