import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- each root loads only on its platform */
const Root: ComponentType =
  Platform.OS === 'web'
    ? require('./preview/PreviewRoot').PreviewRoot
    : require('./PhoneRoot').PhoneRoot;

registerRootComponent(Root);
