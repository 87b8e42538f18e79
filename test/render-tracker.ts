import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/**
 * Returns a function that lists the elements, mounted now, that have been
 * rendered again since. A render gives its child elements new props objects.
 */
export function trackRenders(): () => ReactTestInstance[] {
  const listElements = () => screen.UNSAFE_root.findAll(() => true);
  const initialProps = new Map(
    listElements().map((element) => [element, element.props]),
  );

  return () =>
    listElements().filter(
      (element) =>
        initialProps.has(element) &&
        initialProps.get(element) !== element.props,
    );
}
