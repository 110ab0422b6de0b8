import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, radii, tones } from '@/constants/theme';
import type { ShareLog } from '@/services/sharingService';

const APPEARANCES = {
  kakao: { Icon: MessageCircle, backgroundColor: colors.kakao },
  email: { Icon: Mail, backgroundColor: tones.info.background },
  other: { Icon: Share2, backgroundColor: tones.neutral.background },
};

export function ChannelIcon({ channel }: { channel: ShareLog['channel'] }): ReactElement {
  const { Icon, backgroundColor } = APPEARANCES[channel];
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon size={iconSizes.medium} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 44, height: 44, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
