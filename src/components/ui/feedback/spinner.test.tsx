import { render, screen } from '@testing-library/react-native';

import { Spinner } from './spinner';

it('puts its label on a view that screen readers can focus', () => {
  render(<Spinner label="Loading" />);

  expect(screen.getByLabelText('Loading')).toHaveProp('accessible', true);
});
