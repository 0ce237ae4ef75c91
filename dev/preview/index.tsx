import '../../global.css';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { previewAdapters } from './adapters/previewAdapters';

registerRootComponent(() => <App adapters={previewAdapters} />);
