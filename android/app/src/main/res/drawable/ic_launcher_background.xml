<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#B81D38" android:endColor="#640114" />
</shape>
