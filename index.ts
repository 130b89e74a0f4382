import { createDeviceAdapters } from '@/bootstrap/create-device-adapters';
import { registerApp } from '@/bootstrap/register-app';
import { readAppConfig } from '@/services/app-config/read-app-config';
import { createServices } from '@/services/services';

registerApp(createServices(createDeviceAdapters(readAppConfig())));
