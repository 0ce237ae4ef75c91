import '../../global.css';
import './preview.css';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { previewAdapters } from './adapters/previewAdapters';
import { isPhoneFrameNeeded, PhoneFrame } from './PhoneFrame';

registerRootComponent(isPhoneFrameNeeded() ? PhoneFrame : () => <App adapters={previewAdapters} />);
