import { useNavigation } from '@react-navigation/native';

/** Goes back only while the route is on top, so that a second call cannot close the one below. */
export const useCloseRoute = (): (() => void) => {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
