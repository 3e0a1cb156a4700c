import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<Routes>();
