import { View } from 'react-native';

import type { MusicItem } from '../../../../features/media/mediaSelectors';
import type { ItemView } from '../itemView';
import { Artwork } from './Artwork';
import { MusicCard } from './MusicCard';
import { MusicVisualizer } from './MusicVisualizer';

export const musicView: ItemView<MusicItem> = {
  ItemIcon: ({ item, sizeDp }) => (
    <Artwork artUri={item.artUri} sizeDp={sizeDp} />
  ),
  Card: MusicCard,
  getCaption: item => item.appLabel,
  getSummary: item => ({ title: item.title, body: item.artist }),
  getCollapsedContent: (item, _context, { metrics }) => ({
    title: item.title,
    accessory: (
      <View style={{ width: metrics.iconSizeDp }}>
        <MusicVisualizer
          isPlaying={item.playing}
          sizeDp={Math.round(metrics.iconSizeDp * 0.8)}
        />
      </View>
    ),
    accessoryWidthDp: metrics.iconSizeDp,
  }),
};
