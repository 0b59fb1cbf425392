import 'expo-router/testing-library';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Zoomable } from '@/components/ui/Zoomable';

const mockZoom = { setTransformState: jest.fn(), getState: jest.fn(), props: {} as any };
jest.mock('react-native-zoom-toolkit', () => ({
  ResumableZoom({ ref, ...props }) {
    ref.current = Object.assign(mockZoom, { props });
    return props.children;
  },
}));

const RIGHT_COLUMN = { x: 0.5, y: 0.1, width: 0.4, height: 0.8 };

/** A 400 × 600 page in a frame of the same size. */
function renderPage(props) {
  render(
    <Zoomable aspectRatio={2 / 3} {...props}>
      <View />
    </Zoomable>,
  );
  fireEvent(screen.getByTestId('zoomable'), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
}

const doubleTap = (x, y) => act(() => fireGestureHandler(getByGestureTestId('zoom-double-tap'), [{ x, y }]));

/** The part of the page in view, in percent. */
function inView() {
  const { scale, translateX, translateY } = mockZoom.setTransformState.mock.lastCall[0];
  const span = (shift, side) => [-0.5, 0.5].map((edge) => Math.round(50 + (100 * (edge - shift / side)) / scale));
  return { x: span(translateX, 400), y: span(translateY, 600) };
}

test('a double tap fits the given rectangle to the width, around the tap, and the next one zooms out', () => {
  const doubleTapRect = jest.fn(() => RIGHT_COLUMN);
  renderPage({ doubleTapRect });
  doubleTap(300, 360);
  expect(doubleTapRect).toHaveBeenCalledWith({ x: 0.75, y: 0.6 });
  expect(inView()).toEqual({ x: [50, 90], y: [40, 80] });
  doubleTap(300, 360);
  expect(inView()).toEqual({ x: [0, 100], y: [0, 100] });
  doubleTap(300, 66);
  expect(inView()).toEqual({ x: [50, 90], y: [10, 50] });
});

test('without a rectangle, a double tap zooms in on the point', () => {
  renderPage({});
  doubleTap(100, 300);
  expect(inView()).toEqual({ x: [8, 42], y: [33, 67] });
});

test('a sideways drag turns the page only while zoomed out', () => {
  const [onSwipe, onZoomChange] = [jest.fn(), jest.fn()];
  renderPage({ onSwipe, onZoomChange });
  const drag = (translationX, translationY) => mockZoom.props.onPanEnd({ translationX, translationY });
  drag(-120, 10);
  drag(80, 200);
  mockZoom.getState.mockReturnValue({ scale: 2 });
  mockZoom.props.onPinchEnd();
  drag(120, 0);
  expect(onSwipe.mock.calls).toEqual([[1]]);
  expect(onZoomChange).toHaveBeenLastCalledWith(true);
});
