export { MemberPickerScreen as default } from '~/components/direct/member-picker-screen';
