<resources>
    <string name="app_name" translatable="false">Identity Check</string>
</resources>
