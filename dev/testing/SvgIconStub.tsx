import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const SvgIconStub = (props: ViewProps): ReactElement => <View {...props} />;

// An SVG file is imported through its default export.
export default SvgIconStub;
