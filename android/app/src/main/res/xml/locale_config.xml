<!-- The languages that Android 13 and later offer for this app in the system settings. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="pt-BR" />
    <locale android:name="en" />
</locale-config>
