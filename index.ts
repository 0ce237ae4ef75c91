import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { nativeAdapters } from '@/adapters/native/nativeAdapters';
import { App } from '@/App';

registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
