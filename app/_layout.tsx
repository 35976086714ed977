import '../global.css';
import '@/i18n/i18n';
export { Slot as default } from 'expo-router';
