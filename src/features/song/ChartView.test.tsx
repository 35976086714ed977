import { parseChart } from '@stuti/core/chart/parse-chart';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderScreen } from '../../../test/native/render-screen';
import { ChartView } from './ChartView';

test("the system's text size scales lyrics exactly once", async () => {
  Dimensions.set({ window: { width: 360, height: 720, scale: 2, fontScale: 2 } });
  await renderScreen(<ChartView chart={parseChart('{verse 1}\n[G]Morning')} language="en" />);
  expect(screen.getByText('Morning')).toHaveStyle({ fontSize: 36 });
  expect(screen.getByText('Morning')).toHaveProp('allowFontScaling', false);
});
