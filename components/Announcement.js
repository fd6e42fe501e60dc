import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Read out when it appears: browsers go by the role, phones need to be told. */
export default function Announcement({ spoken, ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
  return <View role="alert" {...props} />;
}
