import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createPhonePorts } from './src/phone/ports';

registerRootComponent(createApp(createPhonePorts()));
