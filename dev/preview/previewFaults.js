// Lets screenshots and the browser console reach loading, busy and error states:
//
//   previewFaults = { 'connection.getAllAsync': 'hang', 'photoPicker.isLibraryDenied': true }
//
// 'fail' throws, 'hang' waits until the entry is removed, and any other value is returned.

const POLL_INTERVAL_MS = 50;
const FAULTY_SERVICE_NAMES = ['clock', 'fileStore', 'imageProcessor', 'pdfRenderer', 'photoPicker'];

function getFault(faultName) {
  return globalThis.previewFaults?.[faultName];
}

async function waitUntilResumed(faultName) {
  while (getFault(faultName) === 'hang') {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

function addFaults(serviceName, service) {
  return new Proxy(service, {
    get(target, key) {
      if (typeof target[key] !== 'function') return target[key];
      const faultName = `${serviceName}.${String(key)}`;
      return (...args) => {
        const fault = getFault(faultName);
        if (fault === 'fail') throw new Error(`Injected failure in ${faultName}`);
        if (fault === 'hang') return waitUntilResumed(faultName).then(() => target[key](...args));
        return fault === undefined ? target[key](...args) : fault;
      };
    },
  });
}

export function addPreviewFaults(services) {
  const faultyServices = FAULTY_SERVICE_NAMES.map((name) => [
    name,
    addFaults(name, services[name]),
  ]);
  const openConnection = async (fileName) =>
    addFaults('connection', await services.databaseDriver.openConnection(fileName));
  return {
    ...services,
    ...Object.fromEntries(faultyServices),
    databaseDriver: addFaults('databaseDriver', { openConnection }),
  };
}
