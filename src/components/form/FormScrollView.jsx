import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { ScrollView, View } from 'react-native';

const FieldRegistryContext = createContext(new Set());

/** Returns the ref for a field's view, by which the enclosing FormScrollView scrolls to it. */
export function useFieldRegistration({ hasError, isFocused }) {
  const fields = useContext(FieldRegistryContext);
  const viewRef = useRef(null);
  useEffect(() => {
    const field = { viewRef, hasError, isFocused };
    fields.add(field);
    return () => {
      fields.delete(field);
    };
  }, [fields, hasError, isFocused]);
  return viewRef;
}

function measureView(view, ancestorView) {
  return new Promise(resolve =>
    view.measureLayout(ancestorView, (left, top, width, height) =>
      resolve({ top, height }),
    ),
  );
}

/**
 * Scrolls to the topmost invalid field when `submitCount` changes, and to the focused field when
 * the keyboard shrinks the viewport.
 */
export function FormScrollView({ submitCount, contentStyle, children }) {
  const fields = useRef(new Set()).current;
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  async function scrollToField(matchesField) {
    const layouts = await Promise.all(
      [...fields]
        .filter(matchesField)
        .map(({ viewRef }) => measureView(viewRef.current, contentRef.current)),
    );
    const [layout] = layouts.sort((left, right) => left.top - right.top);
    if (layout) {
      // A field is centred. One that is taller than the viewport shows its end, where its error is.
      const spareHeight = viewportHeightRef.current - layout.height;
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, layout.top - Math.min(spareHeight / 2, spareHeight)),
      });
    }
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewportHeightRef.current;
    viewportHeightRef.current = layout.height;
    if (hasShrunk) {
      scrollToField(field => field.isFocused);
    }
  }

  const scrollToError = useEffectEvent(() =>
    scrollToField(field => field.hasError),
  );
  useEffect(() => {
    scrollToError();
  }, [submitCount]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef} style={contentStyle}>
        <FieldRegistryContext value={fields}>{children}</FieldRegistryContext>
      </View>
    </ScrollView>
  );
}
