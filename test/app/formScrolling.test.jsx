import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import {
  FormScrollView,
  useFieldRegistration,
} from '../../src/components/form/FormScrollView.jsx';

const FIELD_HEIGHT = 100;

function Field({ top, ...fieldState }) {
  const viewRef = useFieldRegistration(fieldState);
  viewRef.current = {
    measureLayout: (_, onSuccess) => onSuccess(0, top, 360, FIELD_HEIGHT),
  };
  return null;
}

function Form({ submitCount = 0, fields }) {
  return (
    <FormScrollView submitCount={submitCount}>
      <View aria-label="Fields">
        {fields.map(field => (
          <Field key={field.top} {...field} />
        ))}
      </View>
    </FormScrollView>
  );
}

function resizeViewport(height) {
  return fireEvent(screen.getByLabelText('Fields'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

function expectScrollCalls(expectedCalls) {
  return waitFor(() =>
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(expectedCalls),
  );
}

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
});

test('centres the topmost invalid field after a submit attempt', async () => {
  await render(<Form fields={[]} />);
  await resizeViewport(500);

  await screen.rerender(
    <Form
      submitCount={1}
      fields={[
        { top: 0 },
        { top: 2000, hasError: true },
        { top: 1000, hasError: true },
      ]}
    />,
  );

  await expectScrollCalls([[{ y: 800 }]]);
});

test('centres the focused field when the viewport shrinks', async () => {
  await render(<Form fields={[{ top: 400, isFocused: true }]} />);
  await resizeViewport(500);

  await resizeViewport(200);

  await expectScrollCalls([[{ y: 350 }]]);
});
