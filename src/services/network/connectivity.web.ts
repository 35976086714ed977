import { onlineManager } from '@tanstack/react-query';

// react-query follows the browser's online events, but assumes that the page starts online.
onlineManager.setOnline(navigator.onLine);
