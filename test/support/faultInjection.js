// Interrupts an operation at one of its file or database steps.

/**
 * Returns services whose step number faultIndex, counted from startCounting, does not complete.
 *
 * - "failure": the step throws, and later steps work.
 * - "crash": the step and all later ones never return, so no catch or finally block runs.
 * - "tornWrite": like a crash, but a file write first stores half of its content.
 */
export function injectFault(services, { faultIndex, faultKind }) {
  const controller = { stepCount: null, startCounting: () => (controller.stepCount = 0) };
  let reportCrash;
  controller.crashPromise = new Promise((resolve) => (reportCrash = resolve));
  controller.wasReached = () => controller.stepCount > faultIndex;

  async function writeHalf(target, name, args) {
    if (name === 'copyFile') await target.writeText(args[1], 'partial');
    if (name === 'writeBase64' || name === 'writeText') {
      const content = args[args.length - 1];
      await target[name](...args.slice(0, -1), content.slice(0, content.length / 2));
    }
  }

  async function runStep(target, name, args) {
    const stepIndex = controller.stepCount === null ? -1 : controller.stepCount++;
    if (faultKind === 'failure' && stepIndex === faultIndex)
      throw new Error(`Injected failure in ${name}`);
    if (faultKind !== 'failure' && stepIndex >= faultIndex) {
      if (faultKind === 'tornWrite' && stepIndex === faultIndex)
        await writeHalf(target, name, args);
      reportCrash();
      return new Promise(() => {});
    }
    const result = await target[name](...args);
    // Connections, readers and writers have steps of their own.
    return name.startsWith('open') ? wrapMethods(result) : result;
  }

  function wrapMethods(target) {
    const entries = Object.entries(target).map(([name, value]) => [
      name,
      typeof value === 'function' ? (...args) => runStep(target, name, args) : value,
    ]);
    return Object.fromEntries(entries);
  }

  const faultyServices = {
    ...services,
    databaseDriver: wrapMethods(services.databaseDriver),
    fileStore: wrapMethods(services.fileStore),
    imageProcessor: wrapMethods(services.imageProcessor),
  };
  return { faultyServices, controller };
}
