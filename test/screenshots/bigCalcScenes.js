// Scenes of Big Calc.

export const BIG_CALC_SCENES = {
  async bigCalc({ t, openSample, capture, tap, openTab }) {
    async function pressKeys(keyNames) {
      for (const name of keyNames.split(' '))
        await tap(/\d/.test(name) ? name : t(`bigCalc.keys.${name}`));
    }

    await openSample();
    await openTab(t('bigCalc.title'));
    await pressKeys('1 9 8 0 multiply 3 subtract 1 0 percent');
    await capture('big-calc-basic');
    await tap(t('bigCalc.scientific'));
    await pressKeys('clear 2 power 1 0 add sin 3 0 parenthesis');
    await capture('big-calc-scientific');
    await pressKeys('multiply 9 power 4 0 divide 7 equals inverse');
    await capture('big-calc-result-inverse');
    await tap(t('bigCalc.menu'));
    await capture('big-calc-menu');
    await tap(t('common.close'));
    await pressKeys('divide 0 equals');
    await capture('big-calc-error');

    await tap(t('history.title'));
    await capture('big-calc-history');
    await tap(t('history.clear'));
    await capture('big-calc-history-clear-dialog');
    await tap(t('history.clear'));
    await capture('big-calc-history-empty');
  },
};
