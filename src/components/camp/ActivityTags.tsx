import type { ReactElement } from 'react';
import type { Activity } from '@sunweeks/domain/camp';
import { activityColors } from '../../theme';
import { Tag } from '../common/Tag';
import { ACTIVITY_PRESENTATIONS } from './campPresentation';

/** Render it inside a `TagList`. */
export function ActivityTags({ activities }: { activities: Activity[] }): ReactElement {
  return (
    <>
      {activities.map(activity => (
        <Tag
          key={activity}
          label={ACTIVITY_PRESENTATIONS[activity].label}
          colorPair={activityColors[activity]}
        />
      ))}
    </>
  );
}
