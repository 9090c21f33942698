<resources>
    <string name="app_name">Sizerun</string>
</resources>
