import './unmount';
import '@/i18n/setup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { resetApi } from '../api';
import { resetAppState } from '../appState';
import { resetImagePicker } from '../expoImagePicker';
import { resetDevice } from '../expoLocation';
import { resetStores } from './zustand';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  resetApi();
  resetAppState();
  resetDevice();
  resetImagePicker();
  resetStores();
  await AsyncStorage.clear();
});
