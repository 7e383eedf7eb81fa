import { useNavigation, useRoute } from '@react-navigation/native';
import { SegmentedControl } from '../SegmentedControl.jsx';

/**
 * A tab that shows one of `segments`, chosen by the route parameter `segment`. A segment is
 * `{ value, label, count?, component }`; its component gets `title` and `segmentedControl` for its TabHeader.
 */
export function SegmentedTab({ title, segments }) {
  const navigation = useNavigation();
  const segment = useRoute().params?.segment ?? segments[0].value;
  const { component: SegmentComponent } = segments.find(
    ({ value }) => value === segment,
  );
  return (
    <SegmentComponent
      key={segment}
      title={title}
      segment={segment}
      segmentedControl={
        <SegmentedControl
          options={segments}
          value={segment}
          onChange={value => navigation.replaceParams({ segment: value })}
        />
      }
    />
  );
}
