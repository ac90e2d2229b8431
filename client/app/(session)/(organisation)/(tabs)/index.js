export { ChannelsSplitView as default } from '~/components/talk/channels-split-view';
