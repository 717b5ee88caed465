// Whatever Home and the pad can be drawn without. Only `later` imports these.
export { SideLog } from '@/components/live/side-log';
export { LogScreen } from '@/components/log/log-screen';
export { PlayersScreen } from '@/components/players/players-screen';
export { SeasonScreen } from '@/components/season/season-screen';
export { LicencesScreen } from '@/components/settings/licences-screen';
export { SettingsScreen } from '@/components/settings/settings-screen';
export { DetailsScreen } from '@/components/setup/details-screen';
export { NewMatchScreen } from '@/components/setup/new-match-screen';
export { ShareScreen } from '@/components/share/share-screen';
export { DraftSheetsScreen } from '@/components/sheet/draft-sheets-screen';
export { MatchSheetsScreen } from '@/components/sheet/match-sheets-screen';
export { SubSheet } from '@/components/subs/sub-sheet';
export { SummaryScreen } from '@/components/summary/summary-screen';
