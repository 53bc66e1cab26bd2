import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type MusicItem,
  selectActiveSession,
} from '../../../../features/media/mediaSelectors';
import { useAppSelector } from '../../../../features/redux/hooks';
import { CardHeader, HEADER_ICON_SIZE_DP } from '../../card/CardHeader';
import type { CardProps } from '../itemView';
import { Artwork } from './Artwork';
import { MusicVisualizer } from './MusicVisualizer';
import { SeekBar } from './SeekBar';
import { TransportButtons } from './TransportButtons';
import { VolumeSlider } from './VolumeSlider';

export const MusicCard = ({ item }: CardProps<MusicItem>): ReactElement => {
  const session = useAppSelector(selectActiveSession);
  return (
    <View style={styles.card}>
      <CardHeader
        item={item}
        summary={{ title: item.title, body: item.artist }}
        icon={<Artwork artUri={item.artUri} sizeDp={HEADER_ICON_SIZE_DP} />}
      >
        <View style={styles.visualizer}>
          <MusicVisualizer isPlaying={item.playing} sizeDp={24} />
        </View>
      </CardHeader>
      {session && (
        <>
          {session.durationMs > 0 && <SeekBar session={session} />}
          <TransportButtons session={session} />
          <VolumeSlider session={session} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The volume slider's touch area already leaves space below its track.
  card: { marginBottom: -10 },
  visualizer: { marginRight: 4 },
});
