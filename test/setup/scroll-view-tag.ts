import { ScrollView } from 'react-native';

// React Native's ScrollView mock has no native tag, and Reanimated's useScrollOffset warns without one.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);
