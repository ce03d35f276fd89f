// The real sheet needs native layout. This double keeps what tests depend on: content mounts on
// present(), in a portal outside the screen.
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export function useBottomSheetScrollableCreator() {
  return ScrollView;
}

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented && <Portal>{children}</Portal>;
}
