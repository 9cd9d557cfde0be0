import '@expo/metro-runtime';

import { DaycrestApp } from '@/components/navigation/DaycrestApp';
import { createDeviceServices } from '@/lib/services/device/createDeviceServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { filterKnownWarnings } from './knownWarnings';

filterKnownWarnings();

const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

registerRootComponent(() => <DaycrestApp services={services} />);
