import { registerRootComponent } from 'expo';

import { DaycrestApp } from '@/components/navigation/DaycrestApp';
import { createDeviceServices } from '@/lib/services/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <DaycrestApp services={services} />);
