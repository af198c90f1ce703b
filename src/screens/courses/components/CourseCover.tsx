import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { CourseSummary } from '../../../api/courses';
import { Icon } from '../../../components/common';
import { MediaImage } from '../../../components/media';
import { defineStyles, useTheme } from '../../../styles';

interface CourseCoverProps {
  course: CourseSummary;
  isThumbnail?: boolean;
  /** Must give a size. */
  style: StyleProp<ViewStyle>;
}

export function CourseCover({
  course,
  isThumbnail,
  style,
}: CourseCoverProps): ReactElement {
  const styles = useStyles();
  const { accents } = useTheme();
  return course.cover ? (
    <MediaImage media={course.cover} isThumbnail={isThumbnail} style={style} />
  ) : (
    <View style={[styles.substitute, style]}>
      <Icon
        name="school"
        size={isThumbnail ? 32 : 64}
        tint={accents.green.content}
      />
    </View>
  );
}

const useStyles = defineStyles(({ accents }) => ({
  substitute: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: accents.green.container,
  },
}));
