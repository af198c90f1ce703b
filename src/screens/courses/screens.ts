import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type CoursesParamList = {};

export const coursesScreens: ScreenRegistry<CoursesParamList> = {};
