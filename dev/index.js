// Dev entry point: the real app with a fake rate source, and browser stand-ins in the preview.
import { App } from '@/app/App';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { createFakeRateSource } from './fakeRateSource';
import { seedSampleData } from './sample/seedSampleData';

async function createPlatformServices() {
  if (process.env.EXPO_OS === 'web') {
    const { createPreviewServices } = require('./preview/previewServices');
    return createPreviewServices();
  }
  const { createDeviceServices } = require('@/services/deviceServices');
  return { services: createDeviceServices(), options: {} };
}

async function createDevServices() {
  const { services: platformServices, options } = await createPlatformServices();
  const {
    sample = process.env.EXPO_PUBLIC_SAMPLE_DATA,
    rate: mode = process.env.EXPO_PUBLIC_RATE_MODE,
  } = options;
  const services = {
    ...platformServices,
    storageName: sample ? 'tallytag-sample' : platformServices.storageName,
    rateSource: createFakeRateSource({ clock: platformServices.clock, mode }),
  };
  if (sample) await seedSampleData(services, sample);
  return services;
}

function DevApp() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    createDevServices().then(setServices);
  }, []);
  return services && <App services={services} />;
}

registerRootComponent(DevApp);
