// `expo` comes first: it installs the URL and TextEncoder globals that Joi needs at load.
import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from '@/adapters';
import { App } from '@/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const adapters = createDeviceAdapters({ supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL });

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
