import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

import { useFieldScroller } from './useFieldScroller';

const FIELD_HEIGHT = 80;
const VIEWPORT_HEIGHT = 400;

function buildLayoutEvent(height: number) {
  return { nativeEvent: { layout: { height } } } as LayoutChangeEvent;
}

function createFieldView(top: number) {
  const measureLayout: View['measureLayout'] = (_parent, onSuccess) => onSuccess(0, top, 300, FIELD_HEIGHT);
  return { measureLayout } as View;
}

/** Returns a scroller whose focused field, `note`, is below the viewport. */
async function renderScroller() {
  const scroller = renderHook(useFieldScroller).result.current;
  const scrollTo = jest.fn();
  scroller.setScrollView({ scrollTo } as unknown as ScrollView);
  scroller.setContentView({} as View);
  scroller.setFieldView('site', createFieldView(116));
  scroller.setFieldView('note', createFieldView(904));
  scroller.handleLayout(buildLayoutEvent(VIEWPORT_HEIGHT));
  scroller.handleFieldLayout('note', buildLayoutEvent(FIELD_HEIGHT));
  await act(async () => scroller.setFocusedField('note'));
  scrollTo.mockClear();
  return { scroller, scrollTo };
}

test('reveals the focused field when the viewport shrinks', async () => {
  const { scroller, scrollTo } = await renderScroller();
  await act(async () => scroller.handleLayout(buildLayoutEvent(300)));
  expect(scrollTo).toHaveBeenCalledWith({ y: 700 });
});

test('reveals the focused field after the keyboard animation', async () => {
  const { scrollTo } = await renderScroller();
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(scrollTo).toHaveBeenCalledWith({ y: 600 });
});

test('reveals the focused field when it grows', async () => {
  const { scroller, scrollTo } = await renderScroller();
  await act(async () => scroller.handleFieldLayout('note', buildLayoutEvent(FIELD_HEIGHT + 20)));
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('keeps the offset when another field grows', async () => {
  const { scroller, scrollTo } = await renderScroller();
  await act(async () => scroller.handleFieldLayout('site', buildLayoutEvent(FIELD_HEIGHT + 20)));
  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps the offset when the focused field only moves', async () => {
  const { scroller, scrollTo } = await renderScroller();
  await act(async () => scroller.handleFieldLayout('note', buildLayoutEvent(FIELD_HEIGHT)));
  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps the offset when the viewport grows', async () => {
  const { scroller, scrollTo } = await renderScroller();
  await act(async () => scroller.handleLayout(buildLayoutEvent(VIEWPORT_HEIGHT + 300)));
  expect(scrollTo).not.toHaveBeenCalled();
});

test('stays at the first invalid field when the focused field gains an error', async () => {
  const { scroller, scrollTo } = await renderScroller();
  await act(async () => scroller.revealFirstField(['note', 'site']));
  await act(async () => scroller.handleFieldLayout('note', buildLayoutEvent(FIELD_HEIGHT + 20)));
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 100 });
});
