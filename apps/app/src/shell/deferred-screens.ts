// Every screen but Home and sign-in. Named exports, because `export *` would evaluate each module at once.
export { DevicesScreen } from '../features/account/devices-screen';
export { AddLineScreen } from '../features/add-line/add-line-screen';
export { CalendarScreen } from '../features/calendar/calendar-screen';
export { CalendarsScreen } from '../features/calendar/calendars-screen';
export { EditEventScreen } from '../features/calendar/forms/edit-event-form';
export { NewEventScreen } from '../features/calendar/forms/new-event-form';
export { EditSavedEventScreen, NewSavedEventScreen } from '../features/calendar/forms/saved-event-form';
export { StampScreen } from '../features/calendar/forms/stamp-form';
export { SavedEventsScreen } from '../features/calendar/saved-events-screen';
export {
  AddTemplateExerciseScreen,
  AddWorkoutExerciseScreen,
} from '../features/fitness/editor/add-exercise-screen';
export { FitnessScreen } from '../features/fitness/fitness-screen';
export { ExerciseScreen } from '../features/fitness/progress/exercise-screen';
export { ProgressScreen } from '../features/fitness/progress/progress-screen';
export { FinishScreen } from '../features/fitness/session/finish-screen';
export { SessionScreen } from '../features/fitness/session/session-screen';
export {
  ScheduleTemplateScreen,
  ScheduleWorkoutScreen,
} from '../features/fitness/templates/schedule-screens';
export { TemplateScreen } from '../features/fitness/templates/template-screen';
export { WorkoutDetailsScreen } from '../features/fitness/workouts/details-screen';
export { LogWorkoutScreen } from '../features/fitness/workouts/log-workout-screen';
export { WorkoutScreen } from '../features/fitness/workouts/workout-screen';
export { FriendsScreen } from '../features/friends/friends-screen';
export { AcceptInviteScreen } from '../features/invites/accept-invite-screen';
export { InviteLinksScreen } from '../features/invites/invite-links-screen';
export { MealDayScreen } from '../features/meals/day-screen';
export { IngredientsScreen } from '../features/meals/ingredients-screen';
export { EditMealScreen, NewMealScreen } from '../features/meals/meal-form';
export { MealPlansScreen } from '../features/meals/plans-screen';
export { EditSavedMealScreen, NewSavedMealScreen } from '../features/meals/saved-meal-form';
export { SavedMealsScreen } from '../features/meals/saved-meals-screen';
export { MealWeekScreen } from '../features/meals/week-screen';
export { EditBillScreen, NewBillScreen } from '../features/money/bill-form';
export { BillsScreen } from '../features/money/bills-screen';
export { BudgetsScreen } from '../features/money/budgets-screen';
export { EditCategoryScreen, NewCategoryScreen } from '../features/money/category-form';
export { LimitsScreen } from '../features/money/limits-screen';
export { MoneyScreen } from '../features/money/money-screen';
export { MoneySearchScreen } from '../features/money/search-screen';
export {
  EditOccurrenceScreen,
  EditTransactionScreen,
  NewTransactionScreen,
} from '../features/money/transaction-form';
export { TrendScreen } from '../features/money/trend-screen';
export { MoreScreen } from '../features/more/more-screen';
export { EditItemScreen, NewItemScreen } from '../features/plan/item-form';
export { ItemScreen } from '../features/plan/item-screen';
export { PlanScreen } from '../features/plan/plan-screen';
export { EditStepScreen } from '../features/plan/step-form';
export { SearchScreen } from '../features/search/search-screen';
export { CurrencyScreen } from '../features/settings/currency-screen';
export { ModulesScreen } from '../features/settings/modules-screen';
export { TargetsScreen } from '../features/settings/targets-screen';
export { AislesScreen } from '../features/shopping/aisles-screen';
export { HistoryScreen } from '../features/shopping/history-screen';
export { EditItemScreen as EditShoppingItemScreen } from '../features/shopping/item-form';
export { ShoppingListScreen } from '../features/shopping/list-screen';
export { ShoppingListsScreen } from '../features/shopping/lists-screen';
export { ExportScreen } from '../features/transfer/export-screen';
export { ImportScreen } from '../features/transfer/import-screen';
export { TrashScreen } from '../features/trash/trash-screen';
export { EditTitleScreen, NewTitleScreen } from '../features/watch/title-form';
export { TitleSearchScreen } from '../features/watch/title-search-screen';
export { WatchItemScreen } from '../features/watch/watch-item-screen';
export { WatchListScreen } from '../features/watch/watch-list-screen';
export { WatchListsScreen } from '../features/watch/watch-lists-screen';
export { YourWeekScreen } from '../features/week/week-screen';
export { SettingsRoute } from './settings-route';
