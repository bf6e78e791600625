export * from './findFoodPicture';
export {listPictureNames} from './pictureNames';
