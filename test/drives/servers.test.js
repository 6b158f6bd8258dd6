import {describeWebDavServer} from '../backup/targetContract';
import {startApache} from './startApache';
import {startRclone} from './startRclone';

describeWebDavServer('rclone serve webdav', startRclone);
describeWebDavServer('Apache with mod_dav', startApache);
